/** Access is never limited in a browser, so there is nothing to choose. */
export async function chooseMorePhotos(): Promise<void> {}
