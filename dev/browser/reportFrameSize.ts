import { Dimensions } from 'react-native';

/** Makes the app's window as large as `frame`, which is phone-sized in a desktop browser. */
export function reportFrameSize(frame: HTMLElement): void {
  function overwriteWindowSize(): void {
    Object.assign(Dimensions.get('window'), {
      width: frame.clientWidth,
      height: frame.clientHeight,
    });
  }

  overwriteWindowSize();
  Dimensions.addEventListener('change', overwriteWindowSize);
}
