import type { Page } from '@playwright/test';

import type { DevEnvironment } from '@/dev/DevEnvironment';
import type { SampleData } from '@/dev/sampleData/SampleData';

import { emulatePhone, type PhoneSize } from './phones';
import { API_URL } from './servers';

/** Runs in the page, so it can use its arguments and no other variable of the test. */
type PageFunction<Argument, Result> = (environment: DevEnvironment, argument: Argument) => Result;

export interface LaunchOptions {
  route?: string;
  phone?: PhoneSize;
  /** Without it, this is a first launch. */
  data?: SampleData;
  plan?: 'free' | 'pro' | 'lapsed';
  /** Runs before the app starts, to set the fakes' outcomes or replace a service's method. */
  configure?: PageFunction<undefined, unknown>;
}

/** Drives the dev entry point, with the fake recognizer. */
export class AppDriver {
  constructor(private readonly page: Page) {}

  /** Loads the page and starts the app. A second call without `data` relaunches the same installation. */
  async launch({
    route = '/',
    phone = 'regular',
    data,
    plan = 'free',
    configure,
  }: LaunchOptions = {}) {
    await emulatePhone(this.page, phone);
    await this.page.goto(route);
    await this.evaluate((environment, apiBaseUrl) => {
      environment.services.apiBaseUrl = apiBaseUrl;
      environment.selectRecognizer('fake');
    }, API_URL);
    if (data) await this.evaluate((environment, data) => environment.loadSampleData(data), data);
    if (plan !== 'free') await this.setPlan(plan);
    if (configure) await this.evaluate(configure);
    await this.evaluate((environment) => environment.startApp());
  }

  async evaluate<Result, Argument = undefined>(
    pageFunction: PageFunction<Argument, Result>,
    argument?: Argument,
  ): Promise<Awaited<Result>> {
    const environment = await this.page.evaluateHandle(() => {
      if (!globalThis.devEnvironment) throw new Error('dev/index.tsx failed to bundle or to load');
      return globalThis.devEnvironment;
    });
    return await environment.evaluate(pageFunction as PageFunction<unknown, Result>, argument);
  }

  /** Waits for a PDF to be shared or printed, and returns what the print dialog received. */
  async readPrintJob(): Promise<{ fileName: string; html: string }> {
    return this.page
      .locator('#print-frame')
      .evaluate((frame: HTMLIFrameElement) => ({ fileName: frame.title, html: frame.srcdoc }));
  }

  private setPlan(plan: 'pro' | 'lapsed'): Promise<void> {
    return this.evaluate((environment, plan) => {
      if (plan === 'pro') environment.billing.activateSubscription();
      else environment.billing.expireSubscription();
      return environment.cacheStoreEntitlement();
    }, plan);
  }
}
