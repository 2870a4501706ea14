import axios, {type AxiosAdapter, type AxiosInstance} from 'axios';

const requestTimeoutMs = 15_000;

export function createHttpClient(
  apiUrl: string,
  adapter?: AxiosAdapter,
): AxiosInstance {
  return axios.create({baseURL: apiUrl, timeout: requestTimeoutMs, adapter});
}
