/** Paths inside an image or a destination: names joined by "/", with no leading slash. The root is "". */

export const joinPath = (folder: string, name: string) => (folder === '' ? name : `${folder}/${name}`);

export const parentOf = (path: string) => path.slice(0, Math.max(0, path.lastIndexOf('/')));

export const nameOf = (path: string) => path.slice(path.lastIndexOf('/') + 1);
