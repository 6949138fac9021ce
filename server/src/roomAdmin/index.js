import { approvalRoutes } from './approvalRoutes.js';
import { importRoutes } from './importRoutes.js';
import { problemRoutes } from './problemRoutes.js';
import { roomRoutes } from './roomRoutes.js';

export const roomAdmin = { routes: [...roomRoutes, ...approvalRoutes, ...problemRoutes, ...importRoutes] };
