// Redraws the PNG files of assets/ from assets/logo.svg: node --import tsx scripts/renderIcons.ts <path of Chromium>
import { chromium } from "@playwright/test";
import { readFile } from "node:fs/promises";
import path from "node:path";

import { colors } from "@/constants/designTokens";
import { ROOT_DIRECTORY } from "@/scripts/runCommand";

const ASSETS_DIRECTORY = path.join(ROOT_DIRECTORY, "assets");
const GLOW = `radial-gradient(90% 70% at 50% 0, ${colors.featuredBorder}, transparent) ${colors.background}`;
// A launcher shows the icon at about 60 points, where the fermata needs more of the disc.
const LARGE_FERMATA = "#fermata { transform: scale(1.4) translateY(-3px) }";

/** `logoScale` is the disc's diameter as a fraction of `size`. */
const ICONS = [
  { fileName: "icon.png", size: 1024, logoScale: 0.82, css: `${LARGE_FERMATA} body { background: ${GLOW} }` },
  // Android's masks keep only the central 66 of 108 dp.
  { fileName: "adaptive-icon.png", size: 1024, logoScale: 0.58, css: LARGE_FERMATA },
  { fileName: "splash-icon.png", size: 1024, logoScale: 0.76, css: "" },
  // Android uses only the alpha channel of a notification icon.
  {
    fileName: "notification-icon.png",
    size: 96,
    logoScale: 1.8,
    css: "#disc { display: none } #fermata { fill: white }",
  },
];

async function renderIcons(executablePath: string | undefined): Promise<void> {
  const logo = await readFile(path.join(ASSETS_DIRECTORY, "logo.svg"), "utf8");
  const browser = await chromium.launch({ executablePath });
  try {
    for (const { fileName, size, logoScale, css } of ICONS) {
      const page = await browser.newPage({ viewport: { width: size, height: size } });
      await page.setContent(`<style>
        body { margin: 0; height: ${size}px; display: flex; align-items: center; justify-content: center }
        svg { flex: none; width: ${size * logoScale}px }
        ${css}
      </style>${logo}`);
      await page.screenshot({ path: path.join(ASSETS_DIRECTORY, fileName), omitBackground: true });
    }
  } finally {
    await browser.close();
  }
}

void renderIcons(process.argv[2]);
