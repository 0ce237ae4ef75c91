import type { Page } from '@playwright/test';

interface RenderingCounts {
  contextCount: number;
  drawCount: number;
  reactCommitCount: number;
  /** The live textures that hold a panorama, preview or full. */
  textureCount: number;
  maxFullTextureCount: number;
}

declare global {
  interface Window {
    renderingCounts: RenderingCounts;
  }
}

/** Counts WebGL calls and React commits from outside the app. Call it before opening the page. */
export async function installRenderingProbe(page: Page): Promise<() => Promise<RenderingCounts>> {
  await page.addInitScript(() => {
    const PREVIEW_WIDTH = 1024;
    const counts = {
      contextCount: 0,
      drawCount: 0,
      reactCommitCount: 0,
      textureCount: 0,
      maxFullTextureCount: 0,
    };
    const contexts = new Set<WebGL2RenderingContext>();
    const textureWidths = new Map<WebGLTexture | null, number>();
    const prototype = WebGL2RenderingContext.prototype;
    const { texStorage2D, deleteTexture, drawElements } = prototype;

    prototype.texStorage2D = function (target, levels, format, width, height) {
      textureWidths.set(this.getParameter(this.TEXTURE_BINDING_2D), width);
      const fullCount = [...textureWidths.values()].filter(value => value > PREVIEW_WIDTH).length;
      counts.maxFullTextureCount = Math.max(counts.maxFullTextureCount, fullCount);
      counts.textureCount = textureWidths.size;
      texStorage2D.call(this, target, levels, format, width, height);
    };
    prototype.deleteTexture = function (texture) {
      textureWidths.delete(texture);
      counts.textureCount = textureWidths.size;
      deleteTexture.call(this, texture);
    };
    prototype.drawElements = function (...parameters) {
      counts.contextCount = contexts.add(this).size;
      counts.drawCount += 1;
      drawElements.apply(this, parameters);
    };
    Object.assign(window, {
      renderingCounts: counts,
      __REACT_DEVTOOLS_GLOBAL_HOOK__: {
        supportsFiber: true,
        inject: () => 1,
        onCommitFiberRoot: () => (counts.reactCommitCount += 1),
      },
    });
  });
  return () => page.evaluate(() => window.renderingCounts);
}

export async function waitForFrames(page: Page, frameCount: number): Promise<void> {
  await page.evaluate(async count => {
    for (let index = 0; index < count; index += 1) await new Promise(requestAnimationFrame);
  }, frameCount);
}
