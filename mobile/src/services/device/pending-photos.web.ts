export const takePendingPhotos = () => Promise.resolve([]);
