export const PICKER_STEP_MINUTES = 15;

export const MAP_STYLE = {
  polylineWidth: 5,
  dashPattern: [4, 10],
  polygonStrokeWidth: 2,
  /** The alpha channel appended to a polygon's `#RRGGBB` color for its fill. */
  polygonFillAlpha: '40',
};
