import { readFileSync } from 'node:fs';
import { KINDS, type Kind } from '../../src/domain/enums';
import tokens from '../../src/ui/theme/tokens.json';
import { writeAndroidImage, writeIosImage, type ImageAsset } from './imageFiles';
import { createSvg, embedSvg } from './svg';

const ICON_NAMES_BY_KIND: Record<Kind, string> = {
  listen: 'ear',
  appreciate: 'sun',
  reconnect: 'bird',
  care: 'coffee',
  repair: 'sprout',
};

function readLucideIcon(iconName: string): string {
  const svg = readFileSync(require.resolve(`lucide-static/icons/${iconName}.svg`), 'utf8');
  return svg.replace('stroke-width="2"', 'stroke-width="1.8"');
}

function readIllustration(kind: Kind): string {
  return readFileSync(`assets/illustrations/${kind}.svg`, 'utf8');
}

function createKindIcon(kind: Kind): ImageAsset {
  return { name: `widget_icon_${kind}`, width: 18, svg: readLucideIcon(ICON_NAMES_BY_KIND[kind]) };
}

function createIllustration(kind: Kind): ImageAsset {
  const svg = createSvg(190, 190, embedSvg(readIllustration(kind), { width: 190 }));
  return { name: `widget_illustration_${kind}`, width: 190, svg };
}

/** The icon is transparent within the circle, so it stays visible under a single tint color. */
function createBadge(state: string, iconName: string): ImageAsset {
  const svg = createSvg(
    38,
    38,
    `<mask id="icon">
      <rect width="38" height="38" fill="white"/>
      ${embedSvg(readLucideIcon(iconName), { x: 8, y: 8, width: 22 })}
    </mask>
    <circle cx="19" cy="19" r="19" mask="url(#icon)"/>`,
  );
  return { name: `widget_badge_${state}`, width: 38, svg };
}

/** The picker image below Android 12. It has bars in place of text, to serve every locale. */
function createPickerPreview(): ImageAsset {
  const { container, accent, fill } = tokens.light.listen;
  const svg = createSvg(
    280,
    130,
    `<rect width="280" height="130" fill="${container}"/>
    <g color="${accent}">${embedSvg(createKindIcon('listen').svg, { x: 16, y: 16, width: 18 })}</g>
    <rect x="40" y="21" width="56" height="8" rx="4" fill="${accent}"/>
    <rect x="16" y="82" width="140" height="12" rx="6" fill="${fill}"/>
    <rect x="16" y="102" width="88" height="12" rx="6" fill="${fill}"/>
    ${embedSvg(readIllustration('listen'), { x: 180, width: 100, height: 130 })}`,
  );
  return { name: 'widget_preview', width: 280, svg };
}

export async function writeWidgetImages(): Promise<void> {
  const images = [
    ...KINDS.map(createKindIcon),
    ...KINDS.map(createIllustration),
    createBadge('done', 'check'),
    createBadge('skipped', 'moon'),
    createBadge('invitation', 'sunrise'),
  ];
  for (const image of images) {
    await writeIosImage('ios/CareHabitWidget/Images.xcassets', image);
    await writeAndroidImage('drawable', image);
  }
  await writeAndroidImage('drawable', createPickerPreview());
}
