import { readFileSync } from 'node:fs';
import { createAssetContents, writeGeneratedFiles } from './generatedFiles';
import { renderSvg, writeAndroidImage, writeIosImage, writePng } from './imageFiles';
import { centerSvg } from './svg';

const IOS_CATALOG = 'ios/CareHabit/Images.xcassets';

const iconSvg = readFileSync('assets/icon.svg', 'utf8');
const monochromeSvg = readFileSync('assets/icon-monochrome.svg', 'utf8');
const foregroundSvg = iconSvg.replace('id="background"', 'display="none"');
const circularSvg = iconSvg.replace('id="background"', 'rx="50%"');

async function writeIosAppIcon(): Promise<void> {
  const directory = `${IOS_CATALOG}/AppIcon.appiconset`;
  // App Store Connect rejects a default icon that has an alpha channel.
  await writePng(`${directory}/light.png`, renderSvg(iconSvg, 1024).removeAlpha());
  await writePng(`${directory}/dark.png`, renderSvg(foregroundSvg, 1024));

  const slot = { idiom: 'universal', platform: 'ios', size: '1024x1024' };
  const images = [
    { filename: 'light.png', ...slot },
    { appearances: [{ appearance: 'luminosity', value: 'dark' }], filename: 'dark.png', ...slot },
  ];
  writeGeneratedFiles([createAssetContents(directory, { images })]);
}

/** A launcher shows the central 72 dp of an adaptive icon's 108 dp layers. */
async function writeAndroidLauncherIcons(): Promise<void> {
  const icons = [
    { name: 'ic_launcher', width: 48, svg: centerSvg(circularSvg, 44, 48) },
    { name: 'ic_launcher_foreground', width: 108, svg: centerSvg(foregroundSvg, 72, 108) },
    { name: 'ic_launcher_monochrome', width: 108, svg: centerSvg(monochromeSvg, 42, 108) },
  ];
  for (const icon of icons) {
    await writeAndroidImage('mipmap', icon);
  }
}

/** Writes the app icons, the splash logos and the notification icon. */
export async function writeAppImages(): Promise<void> {
  await writeIosAppIcon();
  await writeIosImage(IOS_CATALOG, { name: 'splash_logo', width: 192, svg: foregroundSvg });
  await writeAndroidLauncherIcons();
  await writeAndroidImage('drawable', {
    name: 'splash_logo',
    width: 288,
    svg: centerSvg(foregroundSvg, 192, 288),
  });
  await writeAndroidImage('drawable', {
    name: 'ic_notification',
    width: 24,
    svg: centerSvg(monochromeSvg, 21, 24),
  });
}
