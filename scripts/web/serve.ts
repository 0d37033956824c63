import { createStaticHost } from './static-host';

const port = Number(process.env.PORT ?? 8080);
createStaticHost('dist').listen(port, '127.0.0.1', () => console.log(`http://127.0.0.1:${port}`));
