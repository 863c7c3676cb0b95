FLASK_APP=nipo.wsgi
