/**
 * Two left turns that reverse the heading within this distance are one U-turn across a median. The importer prices such
 * a turn, and the directions announce it.
 */
export const MAX_MEDIAN_CROSSING_M = 60;
export const MEDIAN_U_TURN_MIN_ANGLE_DEG = 150;
