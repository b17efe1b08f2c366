import axios from 'axios';

const KILL_PROBABILITY = 0.006;
const REQUEST_FAULT_PROBABILITY = 0.08;
const INTERLEAVING_PROBABILITY = 0.25;
const CURSOR_EXPIRY_PROBABILITY = 0.015;

const sendRequest = axios.getAdapter('http');

/** Injects faults into devices while `isEnabled`, and counts each kind in `counts`. */
export function createFaults(random) {
  const delayedRequests = [];

  function drawFault(kind, probability) {
    const isInjected = faults.isEnabled && random.drawBoolean(probability);
    if (isInjected) faults.counts[kind] = (faults.counts[kind] ?? 0) + 1;
    return isInjected;
  }

  function failSometimes(kind, probability) {
    if (drawFault(kind, probability)) throw new Error(`Injected fault: ${kind}`);
  }

  /** Runs `send()`, unless the request is lost or delayed. Its reply may be lost too. */
  async function sendUnreliably(send, editRecords) {
    failSometimes('lostRequest', REQUEST_FAULT_PROBABILITY);
    if (drawFault('delayedRequest', REQUEST_FAULT_PROBABILITY)) {
      delayedRequests.push(send);
      throw new Error('Injected fault: delayedRequest');
    }
    const response = await send();
    if (drawFault('editDuringRequest', INTERLEAVING_PROBABILITY)) {
      faults.isEnabled = false;
      await editRecords();
      faults.isEnabled = true;
    }
    failSometimes('lostReply', 2 * REQUEST_FAULT_PROBABILITY);
    return response;
  }

  /** An unknown epoch is how a restored database looks to a device. */
  function expireCursorSometimes(json) {
    if (!drawFault('expiredCursor', CURSOR_EXPIRY_PROBABILITY)) return json;
    return JSON.stringify({ ...JSON.parse(json), cursor: `1.${random.drawUuid()}` });
  }

  const faults = {
    isEnabled: false,
    counts: {},
    sendUnreliably,

    createAxiosAdapter: (editRecords) => (config) => {
      const data = expireCursorSometimes(config.data);
      return sendUnreliably(() => sendRequest({ ...config, data }), editRecords);
    },

    /** A failed statement ends the run and rolls back its transaction, as a killed process does. */
    wrapConnection: (connection) => ({
      ...connection,
      async runAsync(...parameters) {
        failSometimes('kill', KILL_PROBABILITY);
        return connection.runAsync(...parameters);
      },
    }),

    /** Delivers a request whose device no longer waits for the outcome. */
    deliverDelayedRequest: () => Promise.allSettled([delayedRequests.shift()?.()]),

    /** Runs `task()` with faults, and rethrows any error that is not one of them. */
    async runWithFaults(task) {
      faults.isEnabled = true;
      try {
        await task();
      } catch (error) {
        if (!/Injected fault/.test(error.message) && error.code !== 'cursorExpired') throw error;
      } finally {
        faults.isEnabled = false;
      }
    },
  };
  return faults;
}
