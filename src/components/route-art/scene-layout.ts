/** The coordinate system that the layers of the hero share. */
export const SCENE_WIDTH = 390;
export const SCENE_HEIGHT = 224;
/** The top of the road. Nothing is drawn on the road below this, so a card can overlap it. */
export const HORIZON_Y = 186;
