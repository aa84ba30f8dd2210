// A fault is (response, reply) => void for the fake content server's addFault. reply is the correct
// { status, headers, body }, plus file, the whole body that a Range request was cut from.

export function sendReply(response, { status, headers, body }) {
  response.writeHead(status, { ...headers, 'Content-Length': body.length }).end(body);
}

function sendFirstHalf(response, { status, headers, body }, onSent) {
  response.writeHead(status, { ...headers, 'Content-Length': body.length });
  response.write(body.subarray(0, body.length / 2), onSent);
}

export function replyWithStatus(status) {
  return (response) => sendReply(response, { status, body: Buffer.from(`Status ${status}`) });
}

export function replyWithBody(text) {
  return (response) => sendReply(response, { status: 200, body: Buffer.from(text) });
}

export const replyWithSignInPage = replyWithBody('<!doctype html><title>Hotel Wi-Fi</title><p>Sign in to continue');

export function delayReply(delayMs) {
  return (response, reply) => {
    const timer = setTimeout(sendReply, delayMs, response, reply);
    response.on('close', () => clearTimeout(timer));
  };
}

/** Returns { fault, release }: replies wait until release() is called, and are sent at once afterwards. */
export function createReplyGate() {
  let release;
  const released = new Promise((resolve) => {
    release = resolve;
  });
  return { fault: (response, reply) => released.then(() => sendReply(response, reply)), release };
}

export function neverReply() {}

export function stallBody(response, reply) {
  sendFirstHalf(response, reply);
}

/** Half of the body, then a broken connection. */
export function dropConnection(response, reply) {
  sendFirstHalf(response, reply, () => response.destroy());
}

/** Half of the body in a reply that looks complete. */
export function truncateBody(response, reply) {
  sendReply(response, { ...reply, body: reply.body.subarray(0, reply.body.length / 2) });
}

export function corruptBody(response, reply) {
  sendReply(response, { ...reply, body: reply.body.map((byte) => byte ^ 0xff) });
}

export function ignoreRange(response, reply) {
  sendReply(response, reply.file ? { status: 200, body: reply.file } : reply);
}
