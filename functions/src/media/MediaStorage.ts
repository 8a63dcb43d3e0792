/** The server's access to the object storage behind the app's `MediaStore`. */
export interface MediaStorage {
  removeObjects(keys: string[]): Promise<void>;
}
