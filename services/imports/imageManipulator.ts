export interface RenderOptions {
  maxEdgePixels: number;
}

export interface RenderedImage {
  uri: string;
  width: number;
  height: number;
}

export interface ImageManipulator {
  /** Writes an upright JPEG without metadata to a temporary file. */
  renderJpeg(uri: string, options: RenderOptions): Promise<RenderedImage>;
}
