import {OpenApiGeneratorV31, type RouteConfig} from '@asteasolutions/zod-to-openapi';
import {problemSchema} from '#common/problem';
import {version} from '../../../../package.json';
import type {Access} from './access';
import {type Route, successStatus} from './route';

const SECURITY_SCHEMES: Record<Access, string | null> = {
  public: null,
  subscriber: 'accessToken',
  anySubscriber: 'accessToken',
  accessToken: 'accessToken',
  admin: 'adminToken',
  editor: 'editorToken',
  agent: 'agentToken',
  monitor: 'metricsToken',
};

const problem = problemSchema.meta({id: 'Problem'});

const contentOf = (shape: Route['reply']) =>
  typeof shape === 'string' ? {[shape]: {}} : shape && {'application/json': {schema: shape}};

function describeRoute(route: Route): RouteConfig {
  const scheme = SECURITY_SCHEMES[route.access];
  const bodyContent = contentOf(route.upload ?? route.body);
  return {
    method: route.method,
    path: route.path.replace(/:(\w+)/g, '{$1}'),
    summary: route.summary,
    security: scheme ? [{[scheme]: []}] : [],
    request: {
      params: route.params,
      query: route.query,
      body: bodyContent && {required: true, content: bodyContent},
    },
    responses: {
      [successStatus(route)]: {description: 'Success', content: contentOf(route.reply)},
      default: {description: 'A problem', content: {'application/problem+json': {schema: problem}}},
    },
  };
}

export function describeApi(routes: Route[]) {
  const schemes = [...new Set(Object.values(SECURITY_SCHEMES))].flatMap(name => name ?? []);
  return new OpenApiGeneratorV31([
    ...schemes.map(name => ({
      type: 'component' as const,
      componentType: 'securitySchemes' as const,
      name,
      component: {type: 'http' as const, scheme: 'bearer'},
    })),
    ...routes.map(route => ({type: 'route' as const, route: describeRoute(route)})),
  ]).generateDocument({openapi: '3.1.0', info: {title: 'Cable Account API', version}});
}
