import accident from '@assets/map/accident.png';
import arrow from '@assets/map/arrow.png';
import closure from '@assets/map/closure.png';
import destination from '@assets/map/destination.png';
import heading from '@assets/map/heading.png';
import jam from '@assets/map/jam.png';
import labelSelected from '@assets/map/label-selected.png';
import label from '@assets/map/label.png';
import origin from '@assets/map/origin.png';
import position from '@assets/map/position.png';
import result from '@assets/map/result.png';
import stop from '@assets/map/stop.png';

export const MAP_IMAGES = {
  accident,
  arrow,
  closure,
  destination,
  heading,
  jam,
  label,
  labelSelected,
  origin,
  position,
  result,
  stop,
};

/** The images are drawn at three times their size on screen. */
export const MAP_IMAGE_SCALE = 1 / 3;
