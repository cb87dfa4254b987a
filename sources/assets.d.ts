// Metro resolves an imported asset to its module ID.

declare module '*.png' {
    const moduleId: number;
    export default moduleId;
}

declare module '*.md' {
    const moduleId: number;
    export default moduleId;
}

declare module '*.py' {
    const moduleId: number;
    export default moduleId;
}
