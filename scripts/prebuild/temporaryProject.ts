import { execFileSync } from 'node:child_process';
import { cpSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

const REPOSITORY_ROOT = path.resolve(__dirname, '../..');
const PREBUILD_INPUTS = ['app.config.ts', 'package.json', 'modules', 'plugins', 'sources/assets'];
const BUILD_DIRECTORY_NAMES = ['.build', 'build'];

/** A copy of what `expo prebuild` reads, so that the command changes nothing in the repository. */
export class TemporaryProject {
    private readonly directory = mkdtempSync(path.join(tmpdir(), 'frustum-prebuild-'));

    constructor() {
        for (const input of PREBUILD_INPUTS) {
            cpSync(path.join(REPOSITORY_ROOT, input), this.resolvePath(input), {
                recursive: true,
                filter: (sourcePath) => !BUILD_DIRECTORY_NAMES.includes(path.basename(sourcePath)),
            });
        }
        symlinkSync(path.join(REPOSITORY_ROOT, 'node_modules'), this.resolvePath('node_modules'));
    }

    resolvePath(relativePath: string): string {
        return path.join(this.directory, relativePath);
    }

    readText(relativePath: string): string {
        return readFileSync(this.resolvePath(relativePath), 'utf8');
    }

    /** Runs an executable of `node_modules/.bin` and returns its standard output. Throws if it fails. */
    runCommand(executable: string, args: string[], appEnv = 'production'): string {
        return execFileSync(this.resolvePath(`node_modules/.bin/${executable}`), args, {
            cwd: this.directory,
            env: { ...process.env, APP_ENV: appEnv, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
            encoding: 'utf8',
            stdio: 'pipe',
        });
    }

    removeDirectory(): void {
        rmSync(this.directory, { recursive: true });
    }
}
