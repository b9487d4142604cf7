/** Opens the browser's file chooser. Returns null when the user cancels. */
export function chooseFile(accept: string): Promise<File | null> {
  const input = document.createElement('input');
  input.type = 'file';
  input.accept = accept;
  return new Promise(resolve => {
    input.addEventListener('change', () => resolve(input.files![0]));
    input.addEventListener('cancel', () => resolve(null));
    input.click();
  });
}
