import assert from 'node:assert/strict';
import path from 'node:path';
import { expect, type Page, type Request } from '@playwright/test';
import type { TFunction } from 'i18next';
import { i18n } from '@/i18n/i18n';
import { getDemoAccount, type Role, type TestAccount } from './api';
import { getButton, launchApp, setOffline, signIn } from './app';
import { PROJECT_ROOT } from './environment';
import {
  disconnectRequests,
  failRequests,
  holdRequests,
  matchesPath,
  stubResponse,
  timeOutRequests,
  type PathPattern,
} from './requestStates';
import { test } from './test';

/** The longest animation is a sheet's 400 ms. */
const ANIMATION_DURATION_MS = 450;

const { FONT_SCALE } = process.env;

const VIEWPORTS = { small: { width: 360, height: 640 }, large: { width: 390, height: 844 } };
type ViewportName = keyof typeof VIEWPORTS;

export interface SceneContext {
  page: Page;
  /** Translates into the scene's language, for finding elements. */
  t: TFunction;
  /** The signed-in account. Reading it in a signed-out scene throws. */
  account: TestAccount;
}

/** Scenes run in parallel on one server: they must not change the demo data or advance the clock. */
export interface Scene {
  /** A demo role, or a function that creates an account with its own data. Omit it for a signed-out scene. */
  login?: Role | (() => Promise<TestAccount>);
  /** Brings the app from Home, or from Sign-in, to the scene. */
  open?(context: SceneContext): Promise<void>;
  /** Query parameters for dev/preview/mountApp.tsx. */
  launchParameters?: Record<string, string>;
  /** A request that stays unanswered on purpose, so the capture does not wait for it. */
  heldRequest?: PathPattern;
  /**
   * Opens the scene once for each viewport, for a scroll offset, a map or a snackbar. By default it opens on the small
   * one, which is then resized.
   */
  isViewportDependent?: boolean;
}

interface ScreenScene extends Scene {
  /** The request that loads the screen's data. `open` must not wait for that data. */
  request: PathPattern;
  /** The response that gives the empty state, if the screen has one. */
  emptyResponse?: unknown;
}

function trackRequests(page: Page): Set<Request> {
  const pendingRequests = new Set<Request>();
  page.on('request', (request) => pendingRequests.add(request));
  page.on('requestfinished', (request) => pendingRequests.delete(request));
  page.on('requestfailed', (request) => pendingRequests.delete(request));
  return pendingRequests;
}

async function waitUntilSettled(page: Page, pendingRequests: Set<Request>, heldRequest?: PathPattern): Promise<void> {
  const listPendingUrls = (): string[] =>
    [...pendingRequests]
      .map((request) => request.url())
      .filter((url) => !heldRequest || !matchesPath(url, heldRequest));
  const busyViews = page.locator('[data-testid=pdf-view][aria-busy=true], svg[aria-busy=true]');
  do {
    await expect.poll(listPendingUrls, { intervals: [50] }).toEqual([]);
    await expect(busyViews).toHaveCount(0);
    await page.waitForTimeout(ANIMATION_DURATION_MS);
  } while (listPendingUrls().length > 0 || (await busyViews.count()) > 0);
}

/** Approximates the phone's font size setting. Unlike a phone, it also scales text that opts out or shrinks to fit. */
function scaleText(page: Page, fontScale: number): Promise<void> {
  return page.locator('[dir=auto], [dir=auto] span, input, textarea').evaluateAll((elements, scale) => {
    const textStyles = elements.map((element) => {
      const { fontSize, lineHeight } = getComputedStyle(element);
      return { style: element.style, fontSize, lineHeight };
    });
    for (const { style, fontSize, lineHeight } of textStyles) {
      style.fontSize = `calc(${fontSize} * ${scale})`;
      style.lineHeight = `calc(${lineHeight} * ${scale})`;
    }
  }, fontScale);
}

function defineCapture(name: string, scene: Scene, prepare?: (page: Page) => Promise<void>): void {
  // The preview's font scale does not survive a resize.
  const canResize = !scene.isViewportDependent && !FONT_SCALE;
  const viewportGroups: [ViewportName, ...ViewportName[]][] = canResize ? [['small', 'large']] : [['small'], ['large']];
  for (const viewportNames of viewportGroups) {
    test(`${name} (${viewportNames.join(', ')})`, async ({ page }, { project, titlePath: [sceneFile = ''] }) => {
      const area = path.basename(sceneFile, '.ts');
      const pendingRequests = trackRequests(page);
      const account = typeof scene.login === 'string' ? await getDemoAccount(scene.login) : await scene.login?.();
      await page.setViewportSize(VIEWPORTS[viewportNames[0]]);
      await launchApp(page, { ...scene.launchParameters, fontScale: FONT_SCALE ?? '1' });
      await prepare?.(page);
      if (account) await signIn(page, account);
      await scene.open?.({
        page,
        t: i18n.getFixedT(project.name),
        get account() {
          assert(account, `The scene ${name} has no login`);
          return account;
        },
      });
      await page.mouse.move(0, 0);

      for (const viewportName of viewportNames) {
        await page.setViewportSize(VIEWPORTS[viewportName]);
        await waitUntilSettled(page, pendingRequests, scene.heldRequest);
        if (FONT_SCALE) await scaleText(page, Number(FONT_SCALE));
        const outputDirectory = path.join(PROJECT_ROOT, 'screenshots', `${project.name}-${viewportName}`, area);
        await page.screenshot({ path: path.join(outputDirectory, `${name}.png`) });
      }
    });
  }
}

/** One screenshot for each language and viewport. */
export function captureScene(name: string, scene: Scene): void {
  defineCapture(name, scene);
}

/** Screenshots of a screen with its content, and in its loading, empty, error, timeout and offline states. */
export function captureScreenStates(name: string, scene: ScreenScene): void {
  const { request, emptyResponse } = scene;
  defineCapture(name, scene);
  defineCapture(`${name}-loading`, { ...scene, heldRequest: request }, (page) => holdRequests(page, request));
  defineCapture(`${name}-error`, scene, (page) => failRequests(page, request));
  defineCapture(`${name}-timeout`, scene, (page) => timeOutRequests(page, request));
  if (emptyResponse) defineCapture(`${name}-empty`, scene, (page) => stubResponse(page, request, emptyResponse));

  async function openOffline(context: SceneContext): Promise<void> {
    await scene.open?.(context);
    await setOffline(context.page, true);
  }
  defineCapture(`${name}-offline`, { ...scene, open: openOffline }, (page) => disconnectRequests(page, request));
}

/** Returns an `open` that goes on to press the button named by `getName`, such as one that opens a sheet. */
export function addButtonPress(open: NonNullable<Scene['open']>, getName: (t: TFunction) => string): Scene['open'] {
  return async (context) => {
    await open(context);
    await getButton(context.page, getName(context.t)).click();
  };
}
