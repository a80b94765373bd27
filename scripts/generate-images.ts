import { chromium } from "@playwright/test";

import { findChromiumPath } from "../e2e/support/chromium";
import { PULSE_PATH, PULSE_STROKE_WIDTH } from "../src/constants/brand";
import { themes } from "../src/constants/theme";

interface BrandImage {
  name: string;
  size: number;
  strokeColor: string;
  tile?: { color: string; radius: number };
  /** Transparent space on each side, in the mark's 100 units. */
  margin?: number;
}

const { light, dark } = themes;
/** Android launchers may mask everything outside the middle two thirds of an adaptive icon. */
const ADAPTIVE_MARGIN = 30;

const IMAGES: BrandImage[] = [
  {
    name: "icon",
    size: 1024,
    strokeColor: light.colors.textOnAccent,
    tile: { color: light.colors.accent, radius: 0 },
  },
  {
    name: "adaptive-icon",
    size: 1024,
    strokeColor: light.colors.textOnAccent,
    margin: ADAPTIVE_MARGIN,
  },
  { name: "monochrome-icon", size: 1024, strokeColor: "black", margin: ADAPTIVE_MARGIN },
  { name: "notification-icon", size: 96, strokeColor: "white", margin: -8 },
  {
    name: "splash",
    size: 512,
    strokeColor: light.colors.textOnAccent,
    tile: { color: light.colors.accent, radius: 27 },
  },
  {
    name: "splash-dark",
    size: 512,
    strokeColor: dark.colors.textOnAccent,
    tile: { color: dark.colors.accent, radius: 27 },
  },
];

function createSvg({ strokeColor, tile, margin = 0 }: BrandImage): string {
  const extent = 100 + 2 * margin;
  return `<svg viewBox="${-margin} ${-margin} ${extent} ${extent}" style="position:fixed;inset:0">
    ${tile ? `<rect width="100" height="100" rx="${tile.radius}" fill="${tile.color}"/>` : ""}
    <path d="${PULSE_PATH}" fill="none" stroke="${strokeColor}" stroke-width="${PULSE_STROKE_WIDTH}"
      stroke-linecap="round" stroke-linejoin="round"/>
  </svg>`;
}

async function generateImages(): Promise<void> {
  const browser = await chromium.launch({ executablePath: findChromiumPath() });
  const page = await browser.newPage();
  for (const image of IMAGES) {
    await page.setViewportSize({ width: image.size, height: image.size });
    await page.setContent(createSvg(image));
    await page.screenshot({ path: `assets/images/${image.name}.png`, omitBackground: true });
  }
  await browser.close();
}

void generateImages();
