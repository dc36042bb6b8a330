import { RequestError } from '../errors.js';
import { convertToRequestError } from '../middleware/errorHandler.js';
import { MediaUnavailableError } from './errors.js';

const CALL_EVENT = 'media:call';
const BROADCAST_EVENT = 'media:broadcast';

/** Calls the functions of `handlers` on this node or others, through the Socket.IO adapter. */
export function joinCluster({ io, logger }, nodeId, handlers) {
  async function runHandler({ name, argument }) {
    try {
      return { result: await handlers[name](argument) };
    } catch (error) {
      const { status, code, message } = convertToRequestError(error, logger);
      return { error: { status, code, message } };
    }
  }

  io.on(BROADCAST_EVENT, runHandler);
  io.on(CALL_EVENT, async (call, acknowledge) => {
    acknowledge(call.nodeId === nodeId ? await runHandler(call) : null);
  });

  async function callNode(targetNodeId, name, argument) {
    if (targetNodeId === nodeId) return handlers[name](argument);
    const replies = await io
      .serverSideEmitWithAck(CALL_EVENT, { nodeId: targetNodeId, name, argument })
      // The node that timed out need not be the target.
      .catch((error) => error.responses);
    const reply = replies.find(Boolean);
    if (!reply) throw new MediaUnavailableError();
    const { result, error } = reply;
    if (error) throw new RequestError(error.status, error.code, error.message);
    return result;
  }

  function callAllNodes(name, argument) {
    runHandler({ name, argument });
    io.serverSideEmit(BROADCAST_EVENT, { name, argument });
  }

  return { callNode, callAllNodes };
}
