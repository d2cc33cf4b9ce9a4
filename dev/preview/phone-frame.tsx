import './phone-frame.css';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { ControlPanel, readPanelState, type PanelState } from './control-panel';

const POLL_INTERVAL_MS = 500;

/** The app runs in an iframe, so that its window really is the size of a phone. */
export function PhoneFrame(): ReactNode {
  const frameRef = useRef<HTMLIFrameElement>(null);
  const [panelState, setPanelState] = useState<PanelState>();

  useEffect(() => {
    const timer = setInterval(() => {
      const controls = frameRef.current?.contentWindow?.preview;
      setPanelState(controls && readPanelState(controls));
    }, POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);

  return (
    <main className="preview" dir="ltr">
      <iframe ref={frameRef} title="Darbak" src={location.href} width={390} height={844} />
      <aside>{panelState && <ControlPanel {...panelState} />}</aside>
    </main>
  );
}
