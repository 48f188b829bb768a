export function createFakeFileExchange() {
  const fileExchange = {
    /** Each shared file as { uri, mimeType, typeIdentifier }. */
    sharedFiles: [],
    /** The file that the user selects in the document picker. Null cancels. */
    pickedFileUri: null,
    shareFile: async (uri, fileType) => void fileExchange.sharedFiles.push({ uri, ...fileType }),
    pickFile: async () => fileExchange.pickedFileUri,
  };
  return fileExchange;
}
