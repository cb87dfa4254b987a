export const settings = {
    title: 'Capture Settings',
    sensorsSection: 'Record with each take',
    depthDetail: 'Measured surfaces from LiDAR',
    microphone: 'Microphone',
    microphoneDetail: 'Adds sound to the video',
    microphoneRefused: 'Microphone access is off.',
    motion: 'Motion sensors',
    motionDetail: 'Gyroscope, accelerometer, gravity',
    locationSection: 'Location',
    gpsDetail: 'Position, altitude and speed',
    locationProblems: {
        refused: 'Location access is off.',
        approximate: 'Precise location is off, so takes get no GPS samples.',
    },
    saveFailed: 'Couldn’t save these settings. They apply until you close Frustum.',
    about: 'About and privacy',
    aboutDetail: 'Package contents, Blender steps',
};
