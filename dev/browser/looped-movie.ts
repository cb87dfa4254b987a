import type { MovieInfo } from '@capture-engine';
import {
    ALL_FORMATS,
    BufferSource,
    BufferTarget,
    EncodedAudioPacketSource,
    EncodedPacketSink,
    EncodedVideoPacketSource,
    Input,
    MovOutputFormat,
    Output,
    type EncodedPacket,
    type InputTrack,
} from 'mediabunny';

const AAC_SAMPLES_PER_PACKET = 1024;

export function openMovie(bytes: Uint8Array): Input {
    return new Input({ source: new BufferSource(bytes), formats: ALL_FORMATS });
}

/** Runs `writeTracks`, which must finalize the output, and returns the QuickTime file. */
export async function writeMovie(writeTracks: (output: Output) => Promise<void>): Promise<Uint8Array> {
    const target = new BufferTarget();
    await writeTracks(new Output({ format: new MovOutputFormat(), target }));
    if (target.buffer === null) {
        throw new Error('writeTracks did not finalize the output');
    }
    return new Uint8Array(target.buffer);
}

/** Repeats the track's packets until there are `packetCount`, at a constant rate from time 0. */
async function loopPackets(track: InputTrack, packetCount: number, packetsPerSecond: number): Promise<EncodedPacket[]> {
    const packets: EncodedPacket[] = [];
    while (packets.length < packetCount) {
        for await (const packet of new EncodedPacketSink(track).packets()) {
            packets.push(
                packet.clone({ timestamp: packets.length / packetsPerSecond, duration: 1 / packetsPerSecond }),
            );
        }
    }
    return packets.slice(0, packetCount);
}

/** Loops and trims a movie with H.264 and AAC tracks to `frameCount` frames, without decoding it. */
export async function loopMovie(
    bytes: Uint8Array,
    fps: number,
    { frameCount, hasAudio }: MovieInfo,
): Promise<Uint8Array> {
    const input = openMovie(bytes);
    const videoTrack = await input.getPrimaryVideoTrack();
    const audioTrack = await input.getPrimaryAudioTrack();
    const videoConfig = await videoTrack?.getDecoderConfig();
    const audioConfig = await audioTrack?.getDecoderConfig();
    if (!videoTrack || !audioTrack || !videoConfig || !audioConfig) {
        throw new Error('The sample movie needs a video track and an audio track');
    }
    const audioPacketsPerSecond = audioConfig.sampleRate / AAC_SAMPLES_PER_PACKET;
    const audioPacketCount = hasAudio ? Math.floor((frameCount / fps) * audioPacketsPerSecond) : 0;

    return writeMovie(async (output) => {
        const videoSource = new EncodedVideoPacketSource('avc');
        const audioSource = new EncodedAudioPacketSource('aac');
        output.addVideoTrack(videoSource, { frameRate: fps });
        if (hasAudio) {
            output.addAudioTrack(audioSource);
        }
        await output.start();
        for (const packet of await loopPackets(videoTrack, frameCount, fps)) {
            await videoSource.add(packet, { decoderConfig: videoConfig });
        }
        for (const packet of await loopPackets(audioTrack, audioPacketCount, audioPacketsPerSecond)) {
            await audioSource.add(packet, { decoderConfig: audioConfig });
        }
        await output.finalize();
    });
}
