import { execFileSync, type StdioOptions } from 'node:child_process';
import { existsSync } from 'node:fs';
import { delimiter, dirname, resolve } from 'node:path';

function findBlenderDirectory(command: string, searchPath: string): string {
    const candidates = searchPath.split(delimiter).map((directory) => resolve(directory, command));
    const executablePath = candidates.find((path) => existsSync(path));
    if (executablePath === undefined) {
        throw new Error(`Blender was not found as "${command}". Install it, or set BLENDER_COMMAND to its executable.`);
    }
    return dirname(executablePath);
}

/** Runs a Python script in the Blender that `BLENDER_COMMAND` names, and throws if the script fails. */
export function runBlenderScript(scriptPath: string, scriptArguments: string[], stdio: StdioOptions): void {
    const command = process.env.BLENDER_COMMAND || 'blender';
    const searchPath = process.env.PATH ?? '';
    // Debian's Blender uses the first Python on PATH, and only the one beside it has Debian's NumPy.
    const PATH = [findBlenderDirectory(command, searchPath), searchPath].join(delimiter);
    const blenderOptions = ['--background', '--factory-startup', '--python-exit-code', '1', '--python', scriptPath];
    execFileSync(command, [...blenderOptions, '--', ...scriptArguments], { stdio, env: { ...process.env, PATH } });
}
