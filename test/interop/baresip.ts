import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, readdir, readFile, rm, writeFile } from 'node:fs/promises';
import { connect } from 'node:net';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { encodeWav } from '@inbox/dev/carrier/audio/codecs';
import { SAMPLE_RATE_HZ } from '@inbox/dev/carrier/audio/pcm';
import { findFreePort, LOOPBACK_HOST } from '@inbox/dev/server/ports';
import { startWithCleanup } from '@inbox/server/platform/cleanup-stack';
import { waitUntil } from '../support/wait-until';

const MODULE_DIRECTORY = process.env.BARESIP_MODULE_DIRECTORY ?? '/usr/lib/baresip/modules';

interface BaresipOptions {
  number: string;
  carrierSipPort: number;
  /** A local DNS server, so that baresip does not use the system's resolvers. */
  dnsAddress: string;
  /** Sent during each call. */
  microphoneSamples: Int16Array;
}

async function writeConfiguration(directory: string, controlPort: number, options: BaresipOptions) {
  const microphonePath = path.join(directory, 'microphone.wav');
  const settings = [
    `net_interface ${LOOPBACK_HOST}`,
    `sip_listen ${LOOPBACK_HOST}:0`,
    `ctrl_tcp_listen ${LOOPBACK_HOST}:${controlPort}`,
    `dns_server ${options.dnsAddress}`,
    `audio_source aufile,${microphonePath}`,
    'audio_player aubridge,speaker',
    'audio_alert aubridge,ringer',
    `snd_path ${directory}`,
    `module_path ${MODULE_DIRECTORY}`,
    ...['g711', 'aufile', 'aubridge', 'sndfile'].map((name) => `module ${name}.so`),
    ...['account', 'menu', 'ctrl_tcp'].map((name) => `module_app ${name}.so`),
  ];
  const account = `<sip:${options.number}@${LOOPBACK_HOST}:${options.carrierSipPort}>;regint=600`;
  await writeFile(microphonePath, encodeWav(options.microphoneSamples));
  await writeFile(path.join(directory, 'config'), `${settings.join('\n')}\n`);
  await writeFile(path.join(directory, 'accounts'), `${account}\n`);
}

/** The sndfile module appends the decoded audio of a call to this WAV file. */
async function readReceivedAudioFile(directory: string) {
  const fileName = (await readdir(directory)).find((name) => name.endsWith('-dec.wav'));
  return readFile(path.join(directory, fileName!));
}

async function recordAudio(directory: string, durationSec: number) {
  const startByte = (await waitUntil(() => readReceivedAudioFile(directory))).length;
  const length = durationSec * SAMPLE_RATE_HZ;
  return waitUntil(async () => {
    const content = await readReceivedAudioFile(directory);
    return Int16Array.from({ length }, (_, index) => content.readInt16LE(startByte + 2 * index));
  });
}

/** Runs baresip for one call, and resolves once it has registered with the carrier. */
export function startBaresip(options: BaresipOptions) {
  return startWithCleanup(async (cleanups) => {
    const directory = await mkdtemp(path.join(tmpdir(), 'inbox-baresip-'));
    cleanups.add(() => rm(directory, { recursive: true }));
    const controlPort = await findFreePort();
    await writeConfiguration(directory, controlPort, options);

    const child = spawn('baresip', ['-4', '-f', directory], { stdio: 'ignore' });
    await once(child, 'spawn').catch((cause) => {
      throw new Error('baresip is not on PATH. On Debian, install baresip-core.', { cause });
    });
    const exited = once(child, 'exit');
    cleanups.add(() => child.kill('SIGTERM') && exited);

    const socket = await waitUntil(async () => {
      const attempt = connect(controlPort, LOOPBACK_HOST);
      await once(attempt, 'connect');
      return attempt;
    });
    cleanups.add(() => socket.destroy());
    // The control protocol is JSON in netstrings, in both directions.
    let controlOutput = '';
    socket.on('data', (data) => (controlOutput += data));

    function sendCommand(command: string, params?: string) {
      const json = JSON.stringify({ command, params });
      socket.write(`${json.length}:${json},`);
    }

    const listEvents = (type: string): { param: string }[] =>
      [...controlOutput.matchAll(/\d+:(\{.*?\}),/g)]
        .map(([, json]) => JSON.parse(json!))
        .filter((message) => message.type === type);

    await waitUntil(() => {
      sendCommand('reginfo');
      expect(controlOutput).toMatch(/User Agents.*OK/);
    });

    return {
      sendCommand,
      listEvents,
      waitForEvent: (type: string) => waitUntil(() => expect(listEvents(type)).not.toEqual([])),
      recordAudio: (durationSec: number) => recordAudio(directory, durationSec),
      stop: cleanups.run,
    };
  });
}
