import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import { getClientSettings, HOST } from '../../dev/emulatorSettings.js';
import { eraseEmulators } from './backend.js';

const SERVICE_NAMES = ['auth', 'firestore', 'functions'];

const runningProxies = [];

afterEach(async () => {
  runningProxies.splice(0).forEach(proxy => proxy.close());
  // The Firestore emulator can answer 499 to the first erase after a listener's connection is cut.
  await eraseEmulators().catch(eraseEmulators);
});

/** Returns the fault that answers every request with `status` and the ASCII text `body`. */
export function createResponseFault(status, body) {
  return {
    response: `HTTP/1.1 ${status} Error\r\nContent-Length: ${body.length}\r\nConnection: close\r\n\r\n${body}`,
  };
}

async function startServiceProxy(emulatorPort) {
  const clients = new Set();
  let fault = 'none';

  function forwardConnection(client) {
    const emulator = connect(emulatorPort, HOST);
    const closeConnection = () => {
      clients.delete(client);
      client.destroy();
      emulator.destroy();
    };
    clients.add(client);
    client.on('error', closeConnection).on('close', closeConnection);
    emulator.on('error', closeConnection);
    emulator.on('end', () => fault !== 'hanging' && client.end());

    client.on('data', chunk => {
      if (fault.response) {
        client.end(fault.response);
      } else if (fault === 'disconnected') {
        closeConnection();
      } else if (fault !== 'hanging') {
        emulator.write(chunk);
      }
    });
    emulator.on('data', chunk => {
      if (fault === 'none') {
        client.write(chunk);
      } else if (fault === 'lostResponse') {
        closeConnection();
      }
    });
  }

  const server = createServer({ noDelay: true }, forwardConnection);
  await once(server.listen(0, HOST), 'listening');
  const dropConnections = () => clients.forEach(client => client.destroy());
  return {
    port: server.address().port,
    setFault(newFault) {
      fault = newFault;
      if (fault !== 'hanging') {
        dropConnections();
      }
    },
    close() {
      server.close();
      dropConnections();
    },
  };
}

/**
 * Puts a loopback proxy in front of each emulator until the test ends. A client reaches them with
 * `settings`. A fault is none, disconnected, hanging, lostResponse, or from createResponseFault.
 */
export async function startFaultProxy() {
  const settings = getClientSettings();
  const proxiesByService = {};
  for (const name of SERVICE_NAMES) {
    const proxy = await startServiceProxy(settings.emulator[`${name}Port`]);
    runningProxies.push(proxy);
    proxiesByService[name] = proxy;
    settings.emulator[`${name}Port`] = proxy.port;
  }
  return {
    settings,
    setFault(fault, serviceNames = SERVICE_NAMES) {
      serviceNames.forEach(name => proxiesByService[name].setFault(fault));
    },
  };
}
