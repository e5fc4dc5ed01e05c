name: sanaga

x-service: &service
  restart: unless-stopped
  logging:
    driver: local

x-server-image: &server-image
  build:
    context: ../backend
    dockerfile: ../deploy/Dockerfile

x-database-environment: &database-environment
  DATABASE_URL: mysql://sanaga:${MYSQL_PASSWORD:?}@mysql:3306/sanaga?allowPublicKeyRetrieval=true

services:
  proxy:
    <<: *service
    image: nginx:stable-alpine
    ports: ["443:443"]
    ulimits:
      nofile: 32768
    environment:
      LISTEN_ADDRESS: "443"
      # A restarted container can get another address; `resolve` (nginx 1.27.3 or later) follows it.
      UPSTREAM_ADDRESS: server:3000 resolve
      CERTIFICATE_DIRECTORY: /etc/sanaga/certificates
    volumes:
      - ./nginx.conf:/etc/nginx/nginx.conf:ro
      - ./nginx.conf.template:/etc/nginx/templates/default.conf.template:ro
      - ${CERTIFICATE_DIRECTORY:?}:/etc/sanaga/certificates:ro
    depends_on:
      server: { condition: service_healthy }

  server:
    <<: [*service, *server-image]
    init: true
    read_only: true
    cap_drop: [ALL]
    stop_grace_period: 25s
    deploy:
      replicas: ${SERVER_PROCESS_COUNT:-2}
    environment:
      <<: *database-environment
      REDIS_URL: redis://redis:6379
      TRUST_PROXY: "1"
      JWT_SECRET: ${JWT_SECRET:?}
      SMTP_URL: ${SMTP_URL:?}
      MAIL_FROM: ${MAIL_FROM:?}
      AGENCY_NAME: ${AGENCY_NAME:?}
      PRIVACY_CONTACT: ${PRIVACY_CONTACT:?}
      KANNEL_URL: ${KANNEL_URL:-}
      SMS_DAILY_LIMIT: ${SMS_DAILY_LIMIT:-}
      POLICE_NUMBER: ${POLICE_NUMBER:-}
      GENDARMERIE_NUMBER: ${GENDARMERIE_NUMBER:-}
      FIRE_NUMBER: ${FIRE_NUMBER:-}
      HELPLINE_NUMBER: ${HELPLINE_NUMBER:-}
    volumes:
      - photos:/var/lib/sanaga/photos
    networks: [default, data]
    depends_on:
      migrate: { condition: service_completed_successfully }
      redis: { condition: service_healthy }

  migrate:
    <<: *server-image
    command: [node, dist/cli/migrate.js]
    environment: *database-environment
    networks: [data]
    depends_on:
      mysql: { condition: service_healthy }

  mysql:
    <<: *service
    image: mysql:8.4
    # A binary log would keep the data of erased accounts.
    command: [--skip-log-bin, --mysqlx=OFF, --collation-server=utf8mb4_unicode_ci]
    environment:
      MYSQL_DATABASE: sanaga
      MYSQL_USER: sanaga
      MYSQL_PASSWORD: ${MYSQL_PASSWORD:?}
      # The image logs the generated password, and by default lets root connect from any host.
      MYSQL_RANDOM_ROOT_PASSWORD: "yes"
      MYSQL_ROOT_HOST: localhost
    volumes:
      - database:/var/lib/mysql
    networks: [data]
    healthcheck:
      test: [CMD, mysqladmin, ping, --host=127.0.0.1, --silent]
      interval: 10s
      start_period: 120s

  redis:
    <<: *service
    image: redis:7-alpine
    # Redis only relays socket events, so it stores nothing.
    command: [redis-server, --save, "", --appendonly, "no"]
    networks: [data]
    healthcheck:
      test: [CMD, redis-cli, ping]
      interval: 10s

  backup:
    profiles: [tools]
    image: mysql:8.4
    entrypoint: [bash, /backup.sh]
    working_dir: /backups
    environment:
      MYSQL_HOST: mysql
      MYSQL_PWD: ${MYSQL_PASSWORD:?}
      DATABASE_USER: sanaga
      DATABASE_NAME: sanaga
      STORAGE_DIRECTORY: /photos
      # The user `node` of the server image.
      STORAGE_OWNER: "1000:1000"
    volumes:
      - ./backup.sh:/backup.sh:ro
      - photos:/photos
      - ${BACKUP_DIRECTORY:?}:/backups
    networks: [data]
    depends_on:
      mysql: { condition: service_healthy }

networks:
  data:
    internal: true

volumes:
  database:
  photos:
