export interface MediaServices {
  store: null;
}
