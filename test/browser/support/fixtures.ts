import { test as baseTest, expect } from "@playwright/test";
import { createAppDriver } from "./app-driver";

/** A test that uses `app` also fails on a console error, an uncaught exception or a request to another origin. */
export const test = baseTest.extend({
  displaySettings: [{}, { option: true }],
  screenshotDirectory: [null, { option: true }],
  async app({ page, context, baseURL, displaySettings }, provideFixture) {
    const errorMessages = [];
    page.on("pageerror", (error) => errorMessages.push(error.message));
    page.on("console", (message) => message.type() === "error" && errorMessages.push(message.text()));
    await context.route(
      (url) => url.origin !== baseURL,
      (route) => {
        errorMessages.push(`Request to ${route.request().url()}`);
        return route.abort();
      },
    );

    await provideFixture({ ...createAppDriver(page, displaySettings), errorMessages });

    expect(errorMessages).toEqual([]);
  },
});
