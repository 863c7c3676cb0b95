{% macro translate(key) -%}
  {{ texts[languages[0]][key] }} <small lang="{{ languages[1] }}">{{ texts[languages[1]][key] }}</small>
{%- endmacro -%}
<!doctype html>
<html lang="{{ languages[0] }}">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <meta name="robots" content="noindex">
  <title>{{ texts[languages[0]]["title"] }}</title>
  <style nonce="{{ nonce }}">
    :root { --page: #f7f6fc; --card: #fff; --control: #e8e5f7; --foreground: #181727; --muted: #5b5875; }
    @media (prefers-color-scheme: dark) {
      :root { --page: #181727; --card: #212035; --control: #2e2c4a; --foreground: #fff; --muted: #aeabc8; }
    }
    body { max-width: 26rem; margin: 0 auto; padding: 2rem 1.25rem; background: var(--page); color: var(--foreground); font: 1rem/1.4 system-ui, sans-serif; text-align: center; overflow-wrap: anywhere; }
    h1 { margin: 0 0 1.5rem; font-size: 1.6rem; line-height: 1.25; }
    h1 small { margin-top: 0.4rem; font-size: 1rem; }
    small { display: block; font-size: 0.85rem; font-weight: normal; }
    h1 small, p small { color: var(--muted); }
    a { display: block; margin: 1rem 0; padding: 0.7rem; border-radius: 1rem; background: var(--control); color: inherit; font-size: 1.1rem; font-weight: 600; text-decoration: none; }
    #open { margin-bottom: 1.75rem; background: #5d3eda; color: #fff; }
    section { margin-top: 1.75rem; padding: 0.25rem 1rem 1rem; border: 1px solid var(--control); border-radius: 1.5rem; background: var(--card); }
    #code { font-size: 2rem; font-weight: bold; letter-spacing: 0.2em; }
  </style>
</head>
<body>
  <main>
    <h1>{{ translate("title") }}</h1>
    <a id="open" href="nipo://">{{ translate("open") }}</a>
    {% if download_url %}
    <p>{{ translate("download_hint") }}</p>
    <a href="{{ download_url }}" rel="noreferrer">{{ translate("download") }}</a>
    {% else %}
    <p>{{ translate("no_download_hint") }}</p>
    {% endif %}
    <section>
      <p>{{ translate("manual_hint") }}</p>
      <b id="address">{{ request.host }}</b>
      <div id="code"></div>
      <noscript><p>{{ translate("no_script_hint") }}</p></noscript>
    </section>
  </main>
  <script nonce="{{ nonce }}">
    // ES5, for the browsers of old phones.
    var code = location.hash.replace(/[^a-z0-9]/gi, "").slice(0, {{ code_length }}).toUpperCase();
    var address = location.host + location.pathname.replace(/\/join$/, "");
    var serverUrl = location.protocol + "//" + address;
    document.getElementById("open").href = "nipo://invites/" + code + "?server=" + encodeURIComponent(serverUrl);
    document.getElementById("address").textContent = address;
    document.getElementById("code").textContent = code;
  </script>
</body>
</html>
