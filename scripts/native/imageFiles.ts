import sharp, { type Sharp } from 'sharp';
import {
  ANDROID_RESOURCE_DIRECTORY,
  createAssetContents,
  writeGeneratedFiles,
} from './generatedFiles';

export interface ImageAsset {
  name: string;
  /** In points on iOS and dp on Android. */
  width: number;
  svg: string;
}

// Devices with a lower density downscale the smallest image.
const SCALES_BY_ANDROID_DENSITY = { xhdpi: 2, xxhdpi: 3, xxxhdpi: 4 };
const IOS_SCALES = [2, 3];

export function renderSvg(svg: string, widthPx: number): Sharp {
  return sharp(Buffer.from(svg)).resize({ width: widthPx });
}

export async function writePng(path: string, image: Sharp): Promise<void> {
  writeGeneratedFiles([{ path, content: await image.png({ compressionLevel: 9 }).toBuffer() }]);
}

export async function writeAndroidImage(
  resourceType: 'drawable' | 'mipmap',
  { name, width, svg }: ImageAsset,
): Promise<void> {
  for (const [density, scale] of Object.entries(SCALES_BY_ANDROID_DENSITY)) {
    const path = `${ANDROID_RESOURCE_DIRECTORY}/${resourceType}-${density}/${name}.png`;
    await writePng(path, renderSvg(svg, width * scale));
  }
}

export async function writeIosImage(
  catalogPath: string,
  { name, width, svg }: ImageAsset,
): Promise<void> {
  const directory = `${catalogPath}/${name}.imageset`;
  const images = [];
  for (const scale of IOS_SCALES) {
    const filename = `${name}@${scale}x.png`;
    await writePng(`${directory}/${filename}`, renderSvg(svg, width * scale));
    images.push({ filename, idiom: 'universal', scale: `${scale}x` });
  }
  writeGeneratedFiles([
    createAssetContents(catalogPath),
    createAssetContents(directory, { images }),
  ]);
}
