declare module '*.zip' {
    const moduleId: number;
    export default moduleId;
}
