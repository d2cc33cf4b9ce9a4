import { useState, type ReactNode } from 'react';
import type { FakeSharing } from '../sharing.fake';

const SAMPLE_MESSAGE = 'أبو فهد https://maps.google.com/?q=24.7743,46.7386\nالمستودع 24.6905, 46.6853';

export function SharingSection({ sharing }: { sharing: FakeSharing }): ReactNode {
  const [text, setText] = useState(SAMPLE_MESSAGE);
  return (
    <section>
      <h2>Text from another app</h2>
      <textarea
        aria-label="Text from another app"
        className="message"
        dir="auto"
        value={text}
        onChange={({ target }) => setText(target.value)}
      />
      <button onClick={() => sharing.receiveText(text)}>share to the app</button>
      <button onClick={() => sharing.copyText(text)}>copy to the clipboard</button>
      {sharing.openedLinks.length > 0 && <p className="message">Opened {sharing.openedLinks.at(-1)}</p>}
    </section>
  );
}
