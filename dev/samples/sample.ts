/** An image that the dev console can present to the camera. */
export interface Sample {
  label: string;
  mimeType: string;
  renderImage(): Promise<Buffer>;
}
