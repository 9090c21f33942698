// Tests and screenshot scenes change this to simulate a refused permission.
window.deviceSettings = { isPhotoAccessDenied: false };

function convertFile(file) {
  const { name, type, size } = file;
  return { uri: URL.createObjectURL(file), name, type, size, formPart: file };
}

/** Resolves with an empty list when the user cancels. */
function chooseFiles({ accept, limit }) {
  return new Promise(resolve => {
    const input = document.createElement('input');
    input.type = 'file';
    input.accept = accept;
    input.multiple = limit > 1;
    input.onchange = () => resolve([...input.files].slice(0, limit).map(convertFile));
    input.oncancel = () => resolve([]);
    input.click();
  });
}

export const photoPicker = {
  async pickPhotos({ limit = 1 }) {
    if (window.deviceSettings.isPhotoAccessDenied) {
      return { status: 'denied', files: [] };
    }
    const files = await chooseFiles({ accept: 'image/jpeg,image/png,image/webp', limit });
    return { status: files.length > 0 ? 'picked' : 'cancelled', files };
  },
};

export const documentPicker = {
  async pickSpreadsheet() {
    const [file] = await chooseFiles({ accept: '.csv,.xlsx', limit: 1 });
    return file ?? null;
  },
};
