export const about = {
    title: 'About and Privacy',
    tagline: 'Real scenes, ready for 3D tools',
    version: (version: string): string => `Version ${version}`,

    noUploadTitle: 'Nothing is uploaded',
    noUploadDetail: 'No account, no analytics. A take leaves this device only when you share it.',
    noBackupTitle: 'Takes are not backed up',
    noBackupDetail:
        'They stay out of device backups, and deleting Frustum deletes them. Copy the ones you want to keep.',

    blenderSection: 'Open a take in Blender',
    blenderSteps: ['Unzip the package on your computer.', 'In Scripting, open import_take.py.', 'Press Run Script.'],
    blenderFooter: 'You get an animated camera with the video behind it and, for depth takes, the measured surfaces.',

    packageSection: 'In every package',
    packageFiles: {
        'movie.mov': 'The video',
        'frames.jsonl': 'Camera pose per frame',
        'motion.jsonl': 'Motion sensors',
        'gps.jsonl': 'Location',
        'manifest.json': 'Summary of the take',
        'README.md': 'Guide for people and AI',
        'import_take.py': 'Blender importer',
    },
    depthSection: 'Also in depth takes',
    depthFiles: {
        'depth/': 'Distances in metres',
        'confidence/': 'Reliability of each distance',
        'color/': 'Matching photos',
    },

    limitationsSection: 'Limitations',
    noModelLimitation: 'A take is source material. Frustum doesn’t build a finished 3D model.',

    /** Google requires this wording, with both names linked. */
    arCoreDisclosure: [
        { text: 'This application runs on ' },
        {
            text: 'Google Play Services for AR',
            url: 'https://play.google.com/store/apps/details?id=com.google.ar.core',
        },
        { text: ' (ARCore), which is provided by Google and governed by the ' },
        { text: 'Google Privacy Policy', url: 'https://policies.google.com/privacy' },
        { text: '.' },
    ],
};
