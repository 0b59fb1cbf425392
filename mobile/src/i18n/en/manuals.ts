export const manuals = {
  files: { notKept: 'This file isn’t saved on this phone. It will open when you’re back online.' },
};
