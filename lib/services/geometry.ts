export interface Point {
  x: number;
  y: number;
}

export interface Size {
  width: number;
  height: number;
}

/** The origin is the top left corner. */
export interface Rectangle extends Point, Size {}

/** Clockwise from the top left corner. */
export type Quadrilateral = [Point, Point, Point, Point];

/** Clockwise, in degrees. */
export type Rotation = 0 | 90 | 180 | 270;
