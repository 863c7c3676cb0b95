/** Android reports an expired timeout as a network error, so requests are also timed here. */

import { AxiosError, type InternalAxiosRequestConfig } from 'axios';

const deadlines = new WeakMap<InternalAxiosRequestConfig, number>();

export function recordDeadline(config: InternalAxiosRequestConfig): InternalAxiosRequestConfig {
  if (config.timeout) deadlines.set(config, performance.now() + config.timeout);
  return config;
}

export function isTimeout({ code, config }: AxiosError): boolean {
  const deadline = config && deadlines.get(config);
  return code === AxiosError.ETIMEDOUT || (deadline !== undefined && performance.now() >= deadline);
}
