import path from 'node:path';
import sharp from 'sharp';

import { createLogoSvg, type LogoOptions } from './icons/logo-svg';
import { PROJECT_ROOT } from './paths';
import { runScript } from './run-script';

const OUTPUT_DIRECTORY = path.join(PROJECT_ROOT, 'assets/images');

/** Keeps the mark inside the safe zone of an Android adaptive icon: a circle of 66 dp in 108 dp. */
const ADAPTIVE_SCALE = 0.64;

interface IconSpec extends LogoOptions {
  fileName: string;
  size: number;
}

const ICON_SPECS: IconSpec[] = [
  { fileName: 'icon.png', size: 1024, markScale: 1, background: 'square' },
  { fileName: 'logo.png', size: 192, markScale: 1.06, background: 'rounded' },
  { fileName: 'splash-icon.png', size: 768, markScale: 1, background: 'none' },
  { fileName: 'adaptive-icon.png', size: 1024, markScale: ADAPTIVE_SCALE, background: 'none' },
  { fileName: 'monochrome-icon.png', size: 1024, markScale: ADAPTIVE_SCALE, background: 'none', isMonochrome: true },
  { fileName: 'notification-icon.png', size: 96, markScale: 1.22, background: 'none', isMonochrome: true },
];

async function writeIcon(spec: IconSpec): Promise<void> {
  const image = sharp(Buffer.from(createLogoSvg(spec))).resize(spec.size);
  // The App Store rejects an icon with an alpha channel.
  if (spec.background === 'square') image.removeAlpha();
  const output = await image.png({ compressionLevel: 9 }).toFile(path.join(OUTPUT_DIRECTORY, spec.fileName));
  console.log(`${spec.fileName}: ${spec.size} px, ${output.size} bytes`);
}

runScript(async () => {
  for (const spec of ICON_SPECS) await writeIcon(spec);
});
