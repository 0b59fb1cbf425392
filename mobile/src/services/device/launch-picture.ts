/** A phone covers its launch with the splash screen. The web twin gives a picture for `index.html` to show. */
export const takeLaunchPicture = (): object | undefined => undefined;
