name: glancewell

services:
  https:
    image: caddy:2-alpine
    command: caddy reverse-proxy --from ${PUBLIC_URL:?} --to relay:8787
    ports: ['80:80', '443:443']
    volumes: [certificates:/data]
    restart: unless-stopped

  relay:
    build:
      context: ..
      dockerfile: relay-server/Dockerfile
    env_file: .env
    environment:
      DATABASE_URL: postgres://glancewell:${POSTGRES_PASSWORD:?}@database/glancewell
      HOST: 0.0.0.0
      PORT: 8787
      PROXY_HOPS: 1
    depends_on:
      database:
        condition: service_healthy
    restart: unless-stopped

  database:
    image: postgres:15-alpine
    environment:
      POSTGRES_USER: glancewell
      POSTGRES_PASSWORD: ${POSTGRES_PASSWORD:?}
    healthcheck:
      test: pg_isready --host 127.0.0.1 --username glancewell
      interval: 5s
    volumes: [database:/var/lib/postgresql/data]
    restart: unless-stopped

volumes:
  certificates:
  database:
