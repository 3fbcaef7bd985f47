export { Shell as default } from '../screens/shell/Shell';
export { Crashed as ErrorBoundary } from '../screens/shell/Crashed';
