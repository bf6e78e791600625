/** A file that the dev console can present to the camera or share to the app. */
export interface Sample {
  label: string;
  mimeType: string;
  renderImage(): Promise<Buffer>;
}
