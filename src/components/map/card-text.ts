import { styled } from '@tamagui/core';
import { Text } from '../ui/text';

/** A larger scale would let the Map's card cover a small phone's map. Its sheets and Route Preview take any scale. */
export const CardText = styled(Text, { maxFontSizeMultiplier: 1.3 });
