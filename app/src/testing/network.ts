import { readFileSync } from 'node:fs';
import axios, { AxiosError, type AxiosAdapter, type AxiosResponse } from 'axios';
import { File } from 'expo-file-system';
import { device } from './device';

const overHttp = axios.getAdapter('http');

/** Like a phone's, it also takes a file by its `uri`: a real path, or one in the mocked file system. */
function acceptFileUris(): void {
  const append = FormData.prototype.append as (name: string, value: unknown, file?: string) => void;
  const Upload = class extends FormData {};
  Upload.prototype.append = function (name: string, value: unknown, fileName?: string) {
    const { uri, type } = value as { uri?: string; type?: string };
    const bytes = uri && (uri.startsWith('/') ? readFileSync(uri) : new File(uri).bytesSync());
    const part = bytes ? new Blob([Buffer.from(bytes)], { type }) : value;
    if (fileName) append.call(this, name, part, fileName);
    else append.call(this, name, part);
  };
  globalThis.FormData = Upload;
}

function withArrayBuffer(reply: AxiosResponse): AxiosResponse {
  return Buffer.isBuffer(reply.data)
    ? { ...reply, data: new Uint8Array(reply.data).buffer }
    : reply;
}

const phoneNetwork: AxiosAdapter = async (config) => {
  const { network } = device;
  const lost = new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
  if (!network.isConnected) throw lost;
  network.sent.push({ method: config.method, url: config.url, headers: { ...config.headers } });
  const reply = await overHttp({ ...config, proxy: false }).catch((error: AxiosError) => {
    error.response &&= withArrayBuffer(error.response);
    throw error;
  });
  if (network.losesNextReply && config.method !== 'get') {
    network.losesNextReply = false;
    throw lost;
  }
  return withArrayBuffer(reply);
};

export function installPhoneNetwork(): void {
  axios.defaults.adapter = phoneNetwork;
  acceptFileUris();
}
