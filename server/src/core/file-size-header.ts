/** A download's full size in bytes. A proxy may drop or rewrite Content-Length, but passes this header on. */
export const FILE_SIZE_HEADER = 'x-file-size';
