import { styled, Text as BaseText } from '@tamagui/core';

export const Text = styled(BaseText, {
  color: '$text',
  fontFamily: '$body',
  fontSize: '$body',
  lineHeight: '$body',
  style: { writingDirection: 'rtl' },
  flexShrink: 1,

  variants: {
    variant: {
      caption: { fontSize: '$caption', lineHeight: '$caption', color: '$textMuted' },
      badge: { fontFamily: '$heading', fontSize: '$caption', lineHeight: '$caption' },
      muted: { color: '$textMuted' },
      label: { fontFamily: '$heading' },
      subtitle: { fontFamily: '$heading', fontSize: '$subtitle', lineHeight: '$subtitle' },
      title: { fontFamily: '$heading', fontSize: '$title', lineHeight: '$title' },
      heading: { fontFamily: '$heading', fontSize: '$heading', lineHeight: '$heading' },
      display: { fontFamily: '$heading', fontSize: '$display', lineHeight: '$display' },
    },
  } as const,
});
