import { useCallback, useEffect, useRef, useState } from 'react';
import { ZIP_PATTERN, type ZipLocation } from '@sunweeks/domain/zip';
import { getErrorCode } from '../services/serviceError';
import { resolveZip } from '../store/thunks/profileThunks';
import { useAppDispatch } from './useAppStore';

export interface ZipLookup {
  /** `not_found` is the server's response; `failed` means that there was none. */
  status: 'incomplete' | 'loading' | 'found' | 'not_found' | 'failed';
  /** Null unless `status` is `found`. */
  location: ZipLocation | null;
  /**
   * Resolves with `location`, and repeats the request if there is none yet. Resolves with null when
   * that request fails, or when the ZIP changes meanwhile.
   */
  resolveLocation: () => Promise<ZipLocation | null>;
}

interface ZipResult extends Pick<ZipLookup, 'status' | 'location'> {
  zip: string;
}

/** Resolves `zip` on the server whenever it has five digits. */
export function useZipLookup(zip: string): ZipLookup {
  const dispatch = useAppDispatch();
  const [result, setResult] = useState<ZipResult | null>(null);
  const latestRequest = useRef<Promise<ZipResult> | null>(null);
  const isComplete = ZIP_PATTERN.test(zip);

  const requestLocation = useCallback(async () => {
    setResult(null);
    if (!isComplete) {
      return null;
    }
    const request = dispatch(resolveZip(zip)).then<ZipResult, ZipResult>(
      location => ({ zip, status: 'found', location }),
      error => ({
        zip,
        status: getErrorCode(error) === 'zip_not_found' ? 'not_found' : 'failed',
        location: null,
      }),
    );
    latestRequest.current = request;
    const response = await request;
    if (latestRequest.current !== request) {
      return null;
    }
    setResult(response);
    return response.location;
  }, [dispatch, isComplete, zip]);

  useEffect(() => {
    void requestLocation();
    return () => {
      latestRequest.current = null;
    };
  }, [requestLocation]);

  const currentResult = result?.zip === zip ? result : null;
  const location = currentResult?.location ?? null;
  return {
    status: currentResult?.status ?? (isComplete ? 'loading' : 'incomplete'),
    location,
    resolveLocation: async () => location ?? requestLocation(),
  };
}
