import { useEffect, useRef, useState } from 'react';

import { useServices } from '../../../application/services';
import { sanitizeText } from '../../../domain/text';
import type { MentorRequest } from '../../../infrastructure/mentor/mentor-client';

const TIMEOUT_MS = 30_000;

type MentorState =
  | { status: 'checkingConnection' | 'consent' | 'waiting' | 'offline' | 'failed' }
  | { status: 'replied'; reply: string };

/** Nothing is sent before `sendRequest`. Unmounting aborts the request. */
export function useMentorRequest(request: MentorRequest) {
  const { mentorClient, billing } = useServices();
  const [state, setState] = useState<MentorState>({ status: 'checkingConnection' });
  const controllerRef = useRef<AbortController>(null);

  useEffect(() => {
    void mentorClient
      .isOnline()
      .then((isOnline) => setState({ status: isOnline ? 'consent' : 'offline' }));
    return () => controllerRef.current?.abort();
  }, [mentorClient]);

  async function fetchReply(signal: AbortSignal): Promise<MentorState> {
    if (!(await mentorClient.isOnline())) return { status: 'offline' };
    try {
      const proof = await billing.getPurchaseProof();
      if (!proof) return { status: 'failed' };
      return {
        status: 'replied',
        reply: sanitizeText(await mentorClient.requestReply(request, proof, signal)),
      };
    } catch {
      return { status: (await mentorClient.isOnline()) ? 'failed' : 'offline' };
    }
  }

  function sendRequest() {
    controllerRef.current?.abort();
    const controller = new AbortController();
    controllerRef.current = controller;
    setState({ status: 'waiting' });

    // The timer sets the state itself, because the store's proof request does not observe the signal.
    const timer = setTimeout(() => finishRequest({ status: 'failed' }), TIMEOUT_MS);
    function finishRequest(finalState: MentorState) {
      clearTimeout(timer);
      if (!controller.signal.aborted) setState(finalState);
      controller.abort();
    }
    void fetchReply(controller.signal).then(finishRequest);
  }

  return { state, sendRequest };
}
