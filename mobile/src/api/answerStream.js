import {
  zDoneEvent,
  zFlagEvent,
  zNotFoundEvent,
  zSourceList,
  zTokenEvent,
} from './generated/zod.gen.js';

const EVENT_SCHEMAS = {
  token: zTokenEvent,
  sources: zSourceList,
  flag: zFlagEvent,
  notFound: zNotFoundEvent,
  done: zDoneEvent,
};

/**
 * Calls `onEvent(name, data)` with each validated event of an answer. Other events are ignored.
 * @param {import('./generated/types.gen.js').AskRequest} request
 */
export function streamAnswer(api, request, onEvent) {
  return api.streamEvents('/ask', {
    method: 'POST',
    body: request,
    onEvent(name, data) {
      if (name in EVENT_SCHEMAS) onEvent(name, EVENT_SCHEMAS[name].parse(data));
    },
  });
}
