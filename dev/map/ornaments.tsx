import type { MapService } from '@/services/map';
import type { ComponentProps, CSSProperties, ReactNode } from 'react';

type OrnamentPosition = Partial<Record<'top' | 'bottom' | 'left' | 'right', number>>;

const LOGO_STYLE: CSSProperties = { width: 85, font: 'bold 17px/21px sans-serif' };
/** On iOS, the icon is at the bottom centre of a 44 pt button. */
const ATTRIBUTION_STYLE: CSSProperties = {
  width: 21,
  marginInline: 11,
  border: '1.5px solid',
  borderRadius: '50%',
  font: 'bold 13px/18px serif',
};

/** On both platforms, `left` is the leading edge and `right` is the trailing edge. */
function getPositionStyle({ top, bottom, left, right }: OrnamentPosition = {}): CSSProperties {
  const box: CSSProperties = { position: 'absolute', boxSizing: 'border-box', height: 21, textAlign: 'center' };
  return { ...box, top, bottom, insetInlineStart: left, insetInlineEnd: right };
}

/** Placeholders with the size and position of Mapbox's logo and attribution button. */
export function Ornaments({
  logoPosition,
  attributionPosition,
  tintColor,
}: ComponentProps<MapService['MapView']>): ReactNode {
  return (
    <div dir="rtl" aria-hidden style={{ color: tintColor as string }}>
      <div data-ornament="logo" style={{ ...LOGO_STYLE, ...getPositionStyle(logoPosition) }}>
        mapbox
      </div>
      <div data-ornament="attribution" style={{ ...ATTRIBUTION_STYLE, ...getPositionStyle(attributionPosition) }}>
        i
      </div>
    </div>
  );
}
